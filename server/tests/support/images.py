from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image(size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "steelblue"), image_format, **options)


def upload_image(client, owner_type, owner_id, content=None, **fields):
    """POST /media. `fields` are further form fields, by their API names."""
    file = (BytesIO(create_image() if content is None else content), "photo.jpg")
    form = {"file": file, "ownerType": owner_type, "ownerId": str(owner_id), **fields}
    return client.post("/media", data=form)


def upload_document(client, asset, content=None, **fields):
    return upload_image(client, "asset_doc", asset.id, content, **{"docType": "invoice", **fields})


def download_image(client, url):
    with client.get(url) as response:
        assert response.status_code == 200
        return Image.open(BytesIO(response.data))
